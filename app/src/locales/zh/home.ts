export const home = {title: '首页', nothingDue: '今天没有待办事项'};
