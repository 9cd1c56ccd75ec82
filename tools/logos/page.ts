// The app's own code, as the logo commands call it inside the browser.
export { importLogo } from "@/render/logo/importLogo";
