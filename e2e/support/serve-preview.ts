import { exportPreview, servePreview } from "./preview-server";

exportPreview();
servePreview(Number(process.argv[2]));
