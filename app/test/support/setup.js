import fc from "fast-check";

import "./phone/cleanUp.js";

fc.configureGlobal({ seed: 20270106, numRuns: 60 });
