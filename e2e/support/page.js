/** The parts of the app's page that many tests look for. */

export const button = (page, name) => page.getByRole("button", { name, exact: true });

export const banner = (page) => page.getByTestId("banner");

/** The rows of the Events list. */
export const rows = (page) => page.getByRole("button", { name: /Expires in/ });
