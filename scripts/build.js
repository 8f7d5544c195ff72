import { buildWeb, installPackages } from "./lib/setup.js";

installPackages();
buildWeb();
