import type { Phrase } from './phrases.ts';

/** The ticket's page. */
// biome-ignore format: one line a phrase
export const TICKET_PHRASES = {
  loading: ['Loading…', '読み込み中…', '加载中…', '載入中…', '불러오는 중…', 'Cargando…'],
  noTicket: ['We cannot find this ticket', 'チケットが見つかりません', '找不到这张号码单', '找不到這張號碼牌', '번호표를 찾을 수 없습니다', 'No encontramos este turno'],
  noTicketAdvice: ['If it was just issued, it will show here once the store is back online. Your number still counts at the counter.', '発券直後の場合は、店舗の通信が戻ると表示されます。店頭ではそのまま有効です。', '如果是刚取的号，门店恢复联网后会显示在这里。您的号码在店内仍然有效。', '如果是剛抽的號碼，門市恢復連線後會顯示在這裡。您的號碼在店內仍然有效。', '방금 발급받으셨다면 매장 연결이 복구된 뒤 표시됩니다. 매장에서는 번호가 그대로 유효합니다.', 'Si se acaba de emitir, aparecerá cuando la tienda recupere la conexión. Su número sigue valiendo en el mostrador.'],
  retrying: ['This page keeps trying.', '自動的に再試行します。', '本页会自动重试。', '本頁會自動重試。', '자동으로 다시 시도합니다.', 'Seguimos intentándolo.'],
  lost: ['No connection. Your place is kept, but this may be out of date.', '接続できません。順番は有効ですが、表示が古い可能性があります。', '无法连接。您的号码仍有效，但显示可能不是最新的。', '無法連線。您的號碼仍有效，但顯示可能不是最新的。', '연결할 수 없습니다. 순서는 유지되지만 최신 정보가 아닐 수 있습니다.', 'Sin conexión. Conserva su turno, pero esto puede no estar al día.'],
  storeOffline: ["The store's counter is offline, so this may be out of date. Please listen for your number.", '店舗の端末と通信できないため、表示が古い可能性があります。店内の呼び出しにご注意ください。', '门店柜台已离线，显示可能不是最新的。请留意店内叫号。', '門市櫃檯已離線，顯示可能不是最新的。請留意店內叫號。', '매장 단말기가 오프라인이라 최신 정보가 아닐 수 있습니다. 매장 호출을 들어 주세요.', 'El mostrador no tiene conexión y esto puede no estar al día. Esté atento a su número.'],

  aheadLabel: ['Ahead of you', '前の人数', '前面人数', '前面人數', '앞 대기 인원', 'Por delante'],
  waitLabel: ['Wait', '待ち時間', '等候时间', '等候時間', '대기 시간', 'Espera'],
  nowServing: ['Now serving {}', 'ご案内中 {}', '正在服务 {}', '正在服務 {}', '현재 {}번', 'Atendiendo: {}'],
  waiting: ['In line', '順番待ち中', '排队中', '排隊中', '대기 중', 'En la cola'],
  next: ["You're next", '次はあなたの番です', '下一位就是您', '下一位就是您', '다음 차례입니다', 'Es el siguiente'],
  called: ["It's your turn", 'お呼びしています', '轮到您了', '輪到您了', '고객님 차례입니다', 'Es su turno'],
  toChair: ['Please go to chair {}.', '{}番席へどうぞ。', '请到{}号座位。', '請到{}號座位。', '{}번 자리로 가 주세요.', 'Pase al sillón {}.'],
  held: ['We called you', 'お呼び出し済みです', '已叫过您的号', '已叫過您的號碼', '이미 호출했습니다', 'Le hemos llamado'],
  heldUntil: ['Your place is held until {}. Tell the counter when you arrive, and you go next.', '{}までお取り置きします。到着後スタッフにお声がけいただくと、次にご案内します。', '号码为您保留到{}。到店后请告知柜台，下一位就是您。', '號碼為您保留到{}。到店後請告知櫃檯，下一位就是您。', '{}까지 순서를 유지합니다. 도착해서 카운터에 말씀하시면 다음 차례로 안내합니다.', 'Le guardamos el turno hasta las {}. Avise en el mostrador al llegar y será el siguiente.'],
  in_chair: ['In the chair', 'カット中', '剪发中', '剪髮中', '커트 중', 'En el sillón'],
  done: ['Thank you for coming', 'ご来店ありがとうございました', '感谢光临', '感謝光臨', '방문해 주셔서 감사합니다', 'Gracias por su visita'],
  missed: ['Your turn was missed', 'ご不在のため受付を取り消しました', '您已过号', '您已過號', '부재로 순서가 취소되었습니다', 'Se le pasó el turno'],
  cancelled: ['Cancelled', '取り消し済み', '已取消', '已取消', '취소됨', 'Cancelado'],
  store_closed: ['The store has closed', '店舗は閉店しました', '门店已关门', '門市已打烊', '매장이 문을 닫았습니다', 'La tienda ha cerrado'],

  tellMe: ["Tell me when I'm next", '順番が来たら知らせる', '快轮到我时提醒我', '快輪到我時提醒我', '차례가 되면 알려 주세요', 'Avísenme cuando me toque'],
  byPush: ['We will tell you, even if you close this page.', 'このページを閉じてもお知らせします。', '即使关闭本页，我们也会提醒您。', '即使關閉本頁，我們也會提醒您。', '이 페이지를 닫아도 알려 드립니다.', 'Le avisaremos aunque cierre esta página.'],
  byPage: ['Keep this page open, with the sound on: it will ring when you are next.', '音を出せる状態で、このページを開いたままお待ちください。順番が来たら鳴ります。', '请保持本页打开并开启声音，快轮到您时会响铃。', '請保持本頁開啟並打開聲音，快輪到您時會響鈴。', '소리를 켜고 이 페이지를 열어 두세요. 차례가 되면 울립니다.', 'Deje esta página abierta y con sonido: sonará cuando le toque.'],
  onIphone: ['On an iPhone, alerts with the page closed need the installed app.', 'iPhoneでページを閉じたまま通知を受け取るには、アプリのインストールが必要です。', '在 iPhone 上，关闭页面后接收提醒需要安装应用。', '在 iPhone 上，關閉頁面後接收提醒需要安裝 App。', 'iPhone에서 페이지를 닫고 알림을 받으려면 앱을 설치해야 합니다.', 'En un iPhone, los avisos con la página cerrada requieren la app instalada.'],
  giveUp: ['Give up my place', '順番を取り消す', '放弃排队', '放棄排隊', '대기 취소', 'Dejar mi turno'],
  giveUpQuestion: ['Give up your place? A new ticket joins the end of the line.', '順番を取り消しますか？もう一度発券すると、列の最後になります。', '要放弃排队吗？重新取号将排在队尾。', '要放棄排隊嗎？重新抽號將排在最後。', '대기를 취소할까요? 번호표를 새로 뽑으면 맨 뒤로 갑니다.', '¿Dejar su turno? Con uno nuevo irá al final de la cola.'],
  keep: ['Keep my place', 'そのまま待つ', '继续排队', '繼續排隊', '계속 대기', 'Conservar mi turno'],
  notGivenUp: ['We could not confirm that. Check the connection and try again.', '取り消しを確認できませんでした。接続を確認して、もう一度お試しください。', '未能确认。请检查网络后重试。', '無法確認。請檢查網路後再試一次。', '확인하지 못했습니다. 연결을 확인하고 다시 시도해 주세요.', 'No pudimos confirmarlo. Revise la conexión e inténtelo de nuevo.'],
  earnStamp: ['Use this ticket for a stamp', 'このチケットでスタンプをもらう', '用这张号码单领取印章', '用這張號碼牌領取印章', '이 번호표로 스탬프 받기', 'Usar este turno para un sello'],
} satisfies Record<string, Phrase>;
