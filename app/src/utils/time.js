import moment from "moment";

import { uses24HourClock } from "@/device/locale";

/** "20:03" or "8:03 PM", as the phone is set. `time` is an ISO string, a Date or ms. */
export const formatTime = (time) =>
    moment(time).format(uses24HourClock() ? "HH:mm" : "h:mm A");

/** "20:03:17" or "8:03:17 PM". */
export const formatSecond = (time) =>
    moment(time).format(uses24HourClock() ? "HH:mm:ss" : "h:mm:ss A");

/** The local calendar day of `time`, as "2027-01-06". Such days sort as text. */
export const dayOf = (time) => moment(time).format("YYYY-MM-DD");
