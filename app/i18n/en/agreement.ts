export const agreement = {
  title: "User agreement",
  version: "Version 1.0",
  introduction:
    "This agreement is between you and the organisation that runs this Foldwell service (“we”). It covers the AI chat, the drive, lab orders and expert consultations.",
  sections: {
    account: {
      title: "Your account",
      body: "Foldwell is for life-science research. Use an e-mail address that is yours, and keep your password and codes to yourself. If you work for an institution or a company, you confirm that it allows you to send us the data and orders that you submit.",
    },
    results: {
      title: "AI results are predictions",
      body: "Answers come from a language model and from computational tools, and they can be wrong or incomplete. Each tool card names its method and limits. Check a result by experiment, or with an expert, before you rely on it. Nothing here is medical advice, and nothing that we supply is for diagnosis or for use in people.",
    },
    data: {
      title: "Your data stays yours",
      body: "You keep all rights to your sequences, files, questions and results. We store and process them only to provide the service. Chat messages and the text of attached files are sent to the language model that we use, which another company may run. Staff see your name, organisation, e-mail address and attachments when you send an order or a consultation. If you allow notifications, their text passes through Expo and Apple or Google.",
    },
    use: {
      title: "Responsible use",
      body: "Do not use Foldwell to create a pathogen or toxin, to make one more dangerous, or to get around biosafety, export or other laws. Do not upload data that identifies patients, or material that you have no right to share. The lab may screen a sequence and refuse an order, and we may close an account that breaks these rules.",
    },
    points: {
      title: "Points",
      body: "A new account receives 100 points. A chat turn costs 1 point, plus 2 for each tool that it runs. A failed turn, or a message that you cancel before it starts, costs nothing. The cost of a consultation is shown before you send it. Points have no cash value and cannot be transferred.",
    },
    orders: {
      title: "Lab orders and consultations",
      body: "Submitting an order asks the lab for a quote. Price, payment and delivery are agreed with the lab before it accepts, and you can cancel until then. The checks in the order form help you find mistakes, but you remain responsible for the sequence and design. Yield, purity and activity cannot be guaranteed. An expert gives a professional opinion based on what you provide.",
    },
    deletion: {
      title: "Leaving",
      body: "You can delete your account at any time under Me, Account. This removes your profile, chats, files, consultations and points. Orders are kept for 30 days without your name, address, notes or attachments, so that the lab can meet its obligations, and are then erased.",
    },
    changes: {
      title: "Availability and questions",
      body: "The service may sometimes be unavailable, so keep your own copy of important data. As far as the law allows, we are not liable for indirect loss, such as the cost of an experiment that did not work. Send questions about this agreement or your data through Me, Send feedback.",
    },
  },
}
