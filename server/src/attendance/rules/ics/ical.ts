// The bundler would hoist a static import of a library to the server's start.
export const {default: ICAL} = await import('ical.js');

// Many holiday feeds write `DTSTART:20220101` without `VALUE=DATE`.
ICAL.design.strict = false;

export type Component = InstanceType<typeof ICAL.Component>;
