import type { experts as english } from "../en/experts"
import type { Translation } from "../types"

export const experts: Translation<typeof english> = {
  topics: {
    ai_review: "AI 结果复核",
    protocol: "实验方案",
    md_analysis: "分子动力学",
    design_eval: "设计评估",
    troubleshooting: "结果诊断",
  },
  modes: {
    message: "留言",
    meeting: "在线会议",
  },
  statuses: {
    open: "待处理",
    answered: "已回复",
    scheduled: "已安排",
    closed: "已关闭",
  },
  authors: {
    user: "研究者",
    staff: "专家",
  },
  list: {
    title: "我的咨询",
    reviewDescription: "下单之前，请专家把关",
    draft: "草稿",
    emptyTitle: "还没有咨询",
    emptyMessage: "选择上方的主题，给专家留言或预约在线会议。",
  },
  form: {
    title: "咨询专家",
    free: "免费",
    cost_other: "{{count, number}} 积分",
    draftSaved: "草稿已保存",
    topic: "主题",
    mode: "咨询方式",
    question: "问题",
    placeholders: {
      ai_review: "需要复核哪项结果？你打算据此做什么决定？",
      protocol: "你想验证什么？现有哪些设备？",
      md_analysis: "请说明体系、力场和模拟时长，以及想分析的问题。",
      design_eval: "这个设计的目标是什么？是如何得到的？",
      troubleshooting: "预期结果是什么？实际看到了什么？已尝试过哪些办法？",
    },
    slots: "期望时间",
    timeZone: "你所在的时区",
    slotLabel: "期望时间 {{number}}",
    addSlot: {
      first: "添加时间",
      second: "添加第二个时间",
      third: "添加第三个时间",
    },
    submit: {
      message: "发送问题",
      meeting: "预约会议",
    },
    sent: "已发送给专家",
    discard: "放弃草稿",
    discardTitle: "放弃这份草稿？",
    discardMessage: "问题内容将被清除，附件仍保留在云盘中。",
  },
  errors: {
    questionRequired: "请填写问题。",
    textTooLong: "最多可输入 4,000 个字符。",
    slotInPast: "有一个时间已经过去，请修改或移除。",
    slotTooSoon: "请至少选择一个 24 小时之后的时间。",
  },
  thread: {
    title: "咨询",
    subtitle: "{{mode}} · {{date}}发起",
    replyPlaceholder: "输入回复",
    closed: "该咨询已关闭",
    closedWithDraft: "该咨询已关闭，你的回复未发送",
  },
  meeting: {
    requested: "已申请会议",
    notConfirmed: "时间尚待确认",
    online: "线上 · {{relativeTime}}",
    join: "加入会议",
    openFailed: "手机上没有可打开此链接的应用",
  },
  closing: {
    action: "关闭咨询",
    title: "关闭这次咨询？",
    message: "关闭后仍可查看消息，但无法再回复或加入会议。",
    confirm: "确认关闭",
    keep: "暂不关闭",
    done: "咨询已关闭",
  },
}
