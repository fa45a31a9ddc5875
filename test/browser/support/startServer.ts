import { servePreview } from '../../../dev/tools/servePreview';

export default async function startServer() {
  process.env.PREVIEW_URL ??= await servePreview();
}
