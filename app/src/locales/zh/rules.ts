export const rules = {title: '考勤规则'};
