export const sample = {
  title: 'Or look around a sample company',
  hint: '25 made-up people, their attendance and their customers, apart from real data. Allow location, and it has a branch where you are.',
  enter: {employee: 'Enter as an employee', admin: 'Enter as its admin'},
  mark: 'Sample company. Sign out to start your own.',
  stale: 'That sample company was from an earlier day. Enter again for today’s.',
};
