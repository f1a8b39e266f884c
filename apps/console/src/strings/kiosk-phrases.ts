import type { Phrase } from './phrases.ts';

/** The kiosk and the printed ticket. */
// biome-ignore format: one line a phrase
export const KIOSK_PHRASES = {
  takeTicket: ['Take a ticket', '番号札を取る', '取号', '抽號碼牌', '번호표 뽑기', 'Sacar turno'],
  together: ['More than one cut?', 'ご一緒にカットされる方がいる場合', '多人一起剪发？', '多人一起剪髮？', '여러 명이 함께 커트하시나요?', '¿Más de un corte?'],
  people: ['{} people', '{}名', '{}人', '{}人', '{}명', '{} personas'],
  prices: ['Prices', '料金', '价格', '價格', '요금', 'Precios'],
  lastAdmission: ['Last admission {}', '最終受付 {}', '最晚取号 {}', '最晚取號 {}', '접수 마감 {}', 'Último turno: {}'],
  closed: ['We are closed', '営業時間外です', '现在不营业', '目前非營業時間', '영업시간이 아닙니다', 'Estamos cerrados'],
  opens: ['We open {}', '次の営業開始は {} です', '下次营业：{}', '下次營業：{}', '다음 영업 시작: {}', 'Abrimos: {}'],
  admissionEnded: ['No more tickets for now', '受付を終了しました', '已停止取号', '已停止取號', '접수가 마감되었습니다', 'Ya no damos turnos'],
  paused: ['Admissions are paused', '受付を一時停止しています', '暂停取号', '暫停取號', '접수를 잠시 중단했습니다', 'Turnos en pausa'],
  askStaff: ['Please ask a member of staff.', 'スタッフにお声がけください。', '请询问店员。', '請洽詢店員。', '직원에게 문의해 주세요.', 'Pregunte al personal.'],
  toCounter: ['Please get your ticket at the counter', 'カウンターで番号札をお受け取りください', '请到柜台取号', '請到櫃檯取號', '카운터에서 번호표를 받아 주세요', 'Pida su turno en el mostrador'],
  notIssued: ['No ticket came. Tap again, or ask at the counter.', '発券できませんでした。もう一度タップするか、カウンターでお申し付けください。', '未能出票。请再按一次，或到柜台取号。', '未能出票。請再按一次，或到櫃檯取號。', '번호표가 나오지 않았습니다. 다시 누르거나 카운터에 문의해 주세요.', 'No salió el turno. Toque de nuevo o pregunte en el mostrador.'],
  qr: ['QR code of this ticket', 'このチケットのQRコード', '本号码单的二维码', '本號碼牌的 QR 碼', '이 번호표의 QR 코드', 'Código QR de este turno'],
  barcode: ['Barcode of this ticket', 'このチケットのバーコード', '本号码单的条形码', '本號碼牌的條碼', '이 번호표의 바코드', 'Código de barras de este turno'],
  scanAdvice: ['Scan to watch your place in line. Scan it in the app today for a stamp.', '読み取ると順番を確認できます。本日中にアプリで読み取るとスタンプがもらえます。', '扫码查看排队进度。今天内用应用扫码可获得印章。', '掃碼查看排隊進度。今天內用 App 掃碼可獲得印章。', '스캔하면 순서를 볼 수 있습니다. 오늘 안에 앱으로 스캔하면 스탬프를 드립니다.', 'Escanee para ver su turno. Escanéelo hoy en la app y gane un sello.'],
  print: ['Print', '印刷', '打印', '列印', '인쇄', 'Imprimir'],
  done: ['Done', '完了', '完成', '完成', '완료', 'Listo'],
} satisfies Record<string, Phrase>;
