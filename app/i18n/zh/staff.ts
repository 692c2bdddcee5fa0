import type { staff as english } from "../en/staff"
import type { Translation } from "../types"

export const staff: Translation<typeof english> = {
  title: "工作队列",
  search: "搜索订单号、名称、姓名或邮箱",
  kinds: {
    order: "订单",
    consultation: "咨询",
  },
  emptyTitles: {
    order: "没有待处理的订单",
    consultation: "没有待处理的咨询",
  },
  emptyMessage: "新请求会按提交先后显示在这里，下拉可立即刷新。",
  needsReply: "待回复",
  requester: {
    deleted: "账户已注销",
    deletedDetail: "订单保留 30 天，联系方式已清除。",
    copyEmail: "复制邮箱地址",
  },
  order: {
    update: "更新进度",
    updateTitle: "更新订单",
    cancelTitle: "取消订单",
    note: "给研究者的备注",
    reason: "取消原因（研究者可见）",
    noteTooLong: "最多 2,000 个字符。",
    addNote: "仅添加备注",
    updated: "订单已更新",
    screeningTitle: "请先筛查序列",
    screeningMessage: "Foldwell 不会筛查受管制或有风险的序列。",
    actions: {
      accepted: "受理订单",
      in_progress: "开始实验",
      shipped: "标记为已发货",
      completed: "标记为已完成",
      cancelled: "取消订单",
    },
  },
  meeting: {
    schedule: "安排会议",
    reschedule: "更改会议安排",
    time: "会议时间",
    timePlaceholder: "选择时间",
    link: "会议链接",
    confirm: "确认会议",
    scheduled: "会议已安排",
    timeRequired: "请选择将来的时间。",
    linkNotHttps: "请输入以 https:// 开头的完整链接",
  },
}
