export const punching = {
  kinds: {in: '上班打卡', out: '下班打卡', field: '外勤签到'},
  exceptions: {
    late: '迟到',
    early: '早退',
    outside: '范围外',
    missingIn: '缺上班卡',
    missingOut: '缺下班卡',
    absent: '旷工',
  },
  flags: {
    offline: '离线打卡',
    clock: '手机时间不准',
    accuracy: '定位精度低',
    mocked: '模拟定位',
    correction: '补卡',
    added: '管理员添加',
    afterClose: '封账后提交',
  },
  leaveTypes: {annual: '年假', sick: '病假', unpaid: '事假', other: '其他假'},
};
