import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// The folders of app/src, lowest first. Each may import only itself and those on earlier lines.
const ENGINE = ["detection", "capture"];
const LAYERS = [
    ["device"],
    ["utils"],
    ["state"],
    ["sync/client"],
    ["lock", "events"],
    ["away"],
    ["sync/sub", "sync/main"],
    ["sync"],
    ["hooks"],
    ["components"]
];

const forbidImports = (files, regex, message) => ({
    files: [`app/src/${files}`],
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] }
});

// The engine also runs in plain Node, so its imports are relative.
const engineRules = ENGINE.map((folder, index) =>
    forbidImports(
        `${folder}/**`,
        `^(@/|@?expo|react|\\.\\./(?!${["config", ...ENGINE.slice(0, index)].join("|")}))`,
        "The engine is pure: hand it what it needs."
    )
);

const layerRules = LAYERS.flatMap((folders, index) =>
    folders.map((folder) => {
        const allowed = [
            "config",
            "theme",
            ...ENGINE,
            ...LAYERS.slice(0, index).flat(),
            folder
        ];
        return forbidImports(
            folder === "sync" ? "sync/*.js" : `${folder}/**`,
            `^(\\.\\./|@/(?!(${allowed.join("|")})(/|$)))`,
            `${folder} may import only the layers below it, by their "@/" path.`
        );
    })
);

export default defineConfig([
    globalIgnores([
        "app/dist",
        "app/ios",
        "app/.expo",
        "app/model/dist",
        "app/public",
        "app/.ios-check-*",
        "server/web",
        "test-results"
    ]),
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
        files: [
            "*.js",
            "{scripts,server,e2e}/**",
            "app/{model,scripts,test}/**",
            "app/*.cjs"
        ],
        languageOptions: { globals: globals.node },
        rules: {
            "expo/no-dynamic-env-var": "off",
            "expo/no-env-var-destructuring": "off"
        }
    },
    { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
    { files: ["app/test/**"], languageOptions: { globals: globals.jest } },
    ...engineRules,
    ...layerRules
]);
