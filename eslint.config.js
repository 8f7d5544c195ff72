import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

export default defineConfig([
    globalIgnores(["app/dist", "app/ios", "app/.expo", "server/web", "test-results"]),
    expo,
    {
        rules: {
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            // The bundlers and Node resolve every import in the tests. These rules know
            // nothing of the "@/" alias, platform files or export maps.
            "import/no-unresolved": "off",
            "import/namespace": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off"
        }
    },
    {
        files: ["*.js", "{scripts,server,e2e}/**", "app/{scripts,test}/**"],
        languageOptions: { globals: globals.node },
        rules: {
            "expo/no-dynamic-env-var": "off",
            "expo/no-env-var-destructuring": "off"
        }
    },
    { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
    { files: ["app/test/**"], languageOptions: { globals: globals.jest } },
    {
        files: ["app/src/{detection,capture}/**"],
        rules: {
            "no-restricted-imports": [
                "error",
                {
                    patterns: [
                        {
                            regex: "^(@/|@?expo|react|\\.\\./(?!config\\.js|detection/))",
                            message: "The engine is pure: hand it what it needs."
                        }
                    ]
                }
            ]
        }
    }
]);
