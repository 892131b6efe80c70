import { exportPreview } from './preview-export';
import { startPreviewServer } from './preview-server';

export default function setUpPreview() {
  exportPreview();
  return startPreviewServer();
}
