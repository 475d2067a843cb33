import { formatLocation } from '../../src/files/formatLocation';

const STORAGE = 'content://com.android.externalstorage.documents/document/';
const DOWNLOADS =
  'content://com.android.providers.downloads.documents/document/';
const ICLOUD =
  'file:///private/var/mobile/Library/Mobile%20Documents/com~apple~CloudDocs/';
const APP_GROUP =
  'file:///private/var/mobile/Containers/Shared/AppGroup/0A1B2C3D-0000-4000-8000-0123456789AB/File%20Provider%20Storage/';

it.each([
  [`${STORAGE}primary%3ADocuments%2Fk8s%2Fa.yml`, 'Documents/k8s'],
  [
    `${STORAGE}1A2B-3C4D%3Aserver%2Fplugins%2FEconomy%2Fa.yml`,
    '…/plugins/Economy',
  ],
  [`${STORAGE}primary%3A%E8%A8%AD%E5%AE%9A%2Fa.yml`, '設定'],
  [`${STORAGE}primary%3Aa.yml`, 'Device storage'],
  [`${STORAGE}primary%3A%E8%2Fa.yml`, 'Device storage'],
  [
    `${DOWNLOADS}raw%3A%2Fstorage%2Femulated%2F0%2FDownload%2Fa.yml`,
    'Download',
  ],
  [`${DOWNLOADS}msf%3A1000000034`, 'Downloads'],
  [
    'content://com.google.android.apps.docs.storage/document/acc%3D1%3Bdoc%3Dencoded%3DAb%2Fcd',
    'Google Drive',
  ],
  [
    'content://com.termux.documents/document/%2Fdata%2Fhome%2F.config%2Fa.yml',
    '…/home/.config',
  ],
  ['content://org.example.files/42', 'Other location'],
  [`${ICLOUD}a.yml`, 'iCloud Drive'],
  [`${ICLOUD}Home%20Assistant/a.yml`, 'Home Assistant'],
  [`${APP_GROUP}a.yml`, 'Files'],
  [`${APP_GROUP}configs/a.yml`, 'configs'],
])('shortens %s to %s', (uri, expectedLocation) => {
  expect(formatLocation(uri)).toBe(expectedLocation);
});
