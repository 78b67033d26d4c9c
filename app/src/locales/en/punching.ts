export const punching = {
  kinds: {in: 'Clock in', out: 'Clock out', field: 'Field check-in'},
  exceptions: {
    late: 'Late',
    early: 'Left early',
    outside: 'Outside',
    missingIn: 'No clock-in',
    missingOut: 'No clock-out',
    absent: 'Absent',
  },
  flags: {
    offline: 'Made offline',
    clock: 'Phone clock off',
    accuracy: 'Poor accuracy',
    mocked: 'Mocked position',
    correction: 'Correction',
    added: 'Added by an admin',
    afterClose: 'After closing',
  },
  leaveTypes: {
    annual: 'Annual leave',
    sick: 'Sick leave',
    unpaid: 'Unpaid leave',
    other: 'Other leave',
  },
};
