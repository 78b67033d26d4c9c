export const rules = {title: 'Attendance rules'};
