import ICAL from 'ical.js';

// Many holiday feeds write `DTSTART:20220101` without `VALUE=DATE`.
ICAL.design.strict = false;

export {ICAL};

export type Component = InstanceType<typeof ICAL.Component>;
