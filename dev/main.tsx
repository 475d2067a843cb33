import { createRoot } from 'react-dom/client';
import { createPreviewServices } from './createPreviewServices';
import { seedSamples } from './deviceStorage';
import Preview from './Preview';

// On a phone a button takes no focus, so the text keeps it while the key row is used.
window.addEventListener('mousedown', event => {
  if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
});

await seedSamples();
createRoot(document.getElementById('root')!).render(
  <Preview services={createPreviewServices()} />,
);
