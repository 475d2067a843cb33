import { startPreviewServer } from '../../scripts/preview/startPreviewServer';

export default async function setUpPreview() {
  const { url, stopServer } = await startPreviewServer('development');
  // Each worker reads the configuration again, with this variable set.
  process.env.PREVIEW_URL = url;
  return stopServer;
}
