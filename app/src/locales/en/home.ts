export const home = {title: 'Home', nothingDue: 'Nothing due today'};
