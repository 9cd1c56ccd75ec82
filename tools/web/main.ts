import { writeServiceWorker } from "./serviceWorker";

void writeServiceWorker("dist/web").then(console.log);
