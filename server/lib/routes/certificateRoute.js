import { Router } from "express";

/** Offers the self-made authority for installing, if `authority()` gives one. */
export const certificateRoute = (authority) =>
    Router().get("/certificate.crt", (request, response, next) =>
        authority()
            ? response.type("application/x-x509-ca-cert").send(authority())
            : next()
    );
