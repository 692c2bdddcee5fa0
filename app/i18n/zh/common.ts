import type { common as english } from "../en/common"
import type { Translation } from "../types"

export const common: Translation<typeof english> = {
  cancel: "取消",
  continue: "继续",
  delete: "删除",
  discard: "放弃",
  done: "完成",
  edit: "编辑",
  keep: "保留",
  open: "打开",
  rename: "重命名",
  retry: "重试",
  save: "保存",
  tabs: { chats: "对话", drive: "云盘", lab: "实验", experts: "专家", me: "我的" },
  dates: {
    today: "今天",
    yesterday: "昨天",
    tomorrow: "明天",
    future: "{{distance}}后",
    past: "{{distance}}前",
    dayAndTime: "{{day}} {{time}}",
  },
  errors: {
    unreachable: "无法连接 Foldwell，请检查网络后重试。",
    timeout: "服务器响应超时，请重试。",
    unexpected: "出了点问题，请稍后重试。",
  },
  offline: {
    savedAt: "显示 {{time}} 保存的内容",
    savedOn: "显示 {{date}} 保存的内容",
    waiting: "正在等待网络连接",
    notSavedTitle: "本机没有保存此内容",
    notSavedMessage: "恢复联网后会自动加载。",
  },
  list: {
    noResultsTitle: "没有结果",
    noResultsMessage: "换个关键词或筛选条件试试。",
    refreshFailed: "刷新失败",
    loadMore: "加载更多",
  },
  crash: {
    title: "Foldwell 遇到了问题",
    message: "你的对话、文件和草稿都还在，点击重试即可继续。",
  },
  signOut: {
    action: "退出登录",
    title: "退出登录？",
    message: "本机上的草稿和未完成的上传将被清除，其他内容仍保存在你的账户中。",
  },
  unsavedChanges: {
    title: "放弃修改？",
    message: "你在这里输入的内容尚未保存。",
    keepEditing: "继续编辑",
  },
  points: {
    prices_other: "每轮 {{count}} 积分，每次工具调用 {{toolCost}} 积分",
    request: "申请积分",
    requestText: "我想申请更多积分，计划用于：",
  },
  notification: "通知",
  dismissNotification: "关闭通知",
  notificationChannel: "订单与咨询",
}
