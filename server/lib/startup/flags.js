/** Free of packages, so that a wrong flag is refused before anything is installed. */

const FLAGS = ["--lan", "--link"];

const HELP = `Runs the Old Iphone Home Camera server and its web app.

  --lan    open it to the home network, over https, with QR codes for the phones
  --link   print the links and the setup code of the server that is running
  --help   show this

Settings go in .env; .env.sample lists them.`;

/** The command line's flags. Ends the process on `--help` or an unknown flag. */
export const readFlags = (args) => {
    const unknown = args.find((arg) => ![...FLAGS, "--help", "-h"].includes(arg));
    if (unknown !== undefined) {
        console.error(
            `Unknown flag "${unknown}". The flags are --lan, --link and --help.`
        );
        process.exit(1);
    }
    if (args.some((arg) => !FLAGS.includes(arg))) {
        console.log(HELP);
        process.exit(0);
    }
    return { lan: args.includes("--lan"), link: args.includes("--link") };
};
