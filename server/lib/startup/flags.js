/** Free of packages, so that a wrong flag is refused before anything is installed. */

const HELP = `Runs the Old Iphone Home Camera server and its web app.

  --lan    open it to the home network, with https for Safari and a QR code
  --help   show this

Settings go in .env; .env.sample lists them.`;

/** The command line's flags. Ends the process on `--help` or an unknown flag. */
export const readFlags = (args) => {
    const unknown = args.find((arg) => !["--lan", "--help", "-h"].includes(arg));
    if (unknown !== undefined) {
        console.error(`Unknown flag "${unknown}". The flags are --lan and --help.`);
        process.exit(1);
    }
    if (args.some((arg) => arg !== "--lan")) {
        console.log(HELP);
        process.exit(0);
    }
    return { lan: args.includes("--lan") };
};
