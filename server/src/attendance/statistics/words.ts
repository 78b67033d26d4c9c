// What exported files say.
import type {Text} from '@workplace/core';
import type {DayMark, Figure, PunchFlag, PunchKind} from '@workplace/core/attendance';

export const WORDS = {
  summary: {en: 'Summary', zh: '汇总'},
  days: {en: 'Days', zh: '每日明细'},
  punches: {en: 'Punches', zh: '打卡记录'},
  name: {en: 'Name', zh: '姓名'},
  email: {en: 'Email', zh: '邮箱'},
  rule: {en: 'Rule', zh: '考勤规则'},
  shows: {en: 'Figure', zh: '项目'},
  workDate: {en: 'Work date', zh: '考勤日期'},
  time: {en: 'Local time', zh: '当地时间'},
  zone: {en: 'Time zone', zh: '时区'},
  kind: {en: 'Kind', zh: '类型'},
  status: {en: 'Status', zh: '状态'},
  place: {en: 'Place', zh: '地点'},
  latitude: {en: 'Latitude', zh: '纬度'},
  longitude: {en: 'Longitude', zh: '经度'},
  accuracy: {en: 'Accuracy (m)', zh: '定位精度（米）'},
  flags: {en: 'Flags', zh: '标记'},
  note: {en: 'Note', zh: '备注'},
  inMinutes: {en: '{name} (min)', zh: '{name}（分钟）'},
  inHours: {en: '{name} (h)', zh: '{name}（小时）'},
  beyond: {en: '{metres} m outside {site}', zh: '{site}范围外 {metres} 米'},
  comma: {en: ', ', zh: '、'},
} satisfies Record<string, Text>;

export const FIGURE_WORDS: Record<Figure, Text> = {
  dueDays: {en: 'Days due', zh: '应出勤天数'},
  attendedDays: {en: 'Days present', zh: '出勤天数'},
  expectedMin: {en: 'Expected', zh: '应出勤时长'},
  workedMin: {en: 'Worked', zh: '工作时长'},
  lateCount: {en: 'Times late', zh: '迟到次数'},
  lateMin: {en: 'Late', zh: '迟到时长'},
  earlyCount: {en: 'Times left early', zh: '早退次数'},
  earlyMin: {en: 'Left early', zh: '早退时长'},
  absentDays: {en: 'Days absent', zh: '旷工天数'},
  missingCount: {en: 'Missing punches', zh: '缺卡次数'},
  outsideCount: {en: 'Days outside', zh: '范围外天数'},
  fieldDays: {en: 'Field days', zh: '外勤天数'},
  leaveMin: {en: 'Leave', zh: '请假合计'},
  annualLeaveMin: {en: 'Annual leave', zh: '年假'},
  sickLeaveMin: {en: 'Sick leave', zh: '病假'},
  unpaidLeaveMin: {en: 'Unpaid leave', zh: '事假'},
  otherLeaveMin: {en: 'Other leave', zh: '其他假'},
  tripMin: {en: 'Trips', zh: '出差'},
  shortMin: {en: 'Short', zh: '不足时长'},
  overtimeMin: {en: 'Overtime', zh: '加班时长'},
};

/** Of a day or of a punch. */
export const STATUS_WORDS: Record<DayMark | 'normal' | 'held' | 'setAside', Text> = {
  absent: {en: 'Absent', zh: '旷工'},
  missingIn: {en: 'No clock-in', zh: '缺上班卡'},
  missingOut: {en: 'No clock-out', zh: '缺下班卡'},
  late: {en: 'Late', zh: '迟到'},
  early: {en: 'Left early', zh: '早退'},
  outside: {en: 'Outside', zh: '范围外'},
  leave: {en: 'Leave', zh: '请假'},
  trip: {en: 'Trip', zh: '出差'},
  field: {en: 'Field', zh: '外勤'},
  present: {en: 'Present', zh: '出勤'},
  excused: {en: 'Excused', zh: '已豁免'},
  holiday: {en: 'Holiday', zh: '节假日'},
  normal: {en: 'Normal', zh: '正常'},
  held: {en: 'Not counted: month closed', zh: '未计入：已封账'},
  setAside: {en: 'Not counted: set aside', zh: '未计入：已作废'},
};

export const KIND_WORDS: Record<PunchKind, Text> = {
  in: {en: 'Clock in', zh: '上班打卡'},
  out: {en: 'Clock out', zh: '下班打卡'},
  field: {en: 'Field check-in', zh: '外勤签到'},
};

export const FLAG_WORDS: Record<PunchFlag, Text> = {
  offline: {en: 'Made offline', zh: '离线打卡'},
  clock: {en: 'Phone clock off', zh: '手机时间不准'},
  accuracy: {en: 'Poor accuracy', zh: '定位精度低'},
  mocked: {en: 'Mocked position', zh: '模拟定位'},
  correction: {en: 'Correction', zh: '补卡'},
  added: {en: 'Added by an admin', zh: '管理员添加'},
  afterClose: {en: 'After closing', zh: '封账后提交'},
};
