/** A calendar file whose events are each given as their lines. */
export function icsOf(events, head = []) {
  const body = events.flatMap(lines => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return Buffer.from(
    ['BEGIN:VCALENDAR', 'VERSION:2.0', ...head, ...body, 'END:VCALENDAR', ''].join('\r\n'),
  );
}

/** `until` is exclusive, as in the format. */
export const allDay = (name, from, until, ...more) => [
  `SUMMARY:${name}`,
  `DTSTART;VALUE=DATE:${from}`,
  ...(until ? [`DTEND;VALUE=DATE:${until}`] : []),
  ...more,
];
