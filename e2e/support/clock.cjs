// Loaded into the server under test: the parent process sets its clock, which then runs on.
const SystemDate = Date;
let shift = Number(process.env.TEST_START) - SystemDate.now();

class ShiftedDate extends SystemDate {
  constructor(...given) {
    super(...(given.length > 0 ? given : [ShiftedDate.now()]));
  }

  static now() {
    return SystemDate.now() + shift;
  }
}

global.Date = ShiftedDate;
process.on('message', at => {
  shift = at - SystemDate.now();
  process.send('set');
});
process.on('disconnect', () => process.exit());
