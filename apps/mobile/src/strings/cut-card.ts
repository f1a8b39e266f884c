import { defineStrings } from '@salon/frontend/strings';

export const cardStrings = defineStrings({
  title: { en: 'Cut card', ja: 'カットカード' },
  handOver: { en: 'Hand over', ja: 'カードを渡す' },
  qrCode: { en: 'QR code of this card', ja: 'このカードのQRコード' },
  handOverAdvice: {
    en: 'Any phone or tablet opens this card from its camera, with nothing to install. Photos and names stay with you.',
    ja: 'スマートフォンやタブレットのカメラで読み取ると、インストールなしでカードが開きます。写真と名前は渡りません。',
  },
  tooLongForQr: {
    en: 'The note makes this card too long for a QR code. Send the link instead.',
    ja: 'メモが長いため、QRコードにできません。リンクを送ってください。',
  },
  shareLink: { en: 'Share link', ja: 'リンクを共有' },
  copied: { en: 'Link copied', ja: 'リンクをコピーしました' },
  copyByHand: { en: 'Copy the link below.', ja: '下のリンクをコピーしてください。' },
  link: { en: 'Link', ja: 'リンク' },
  empty: { en: 'This link holds no card', ja: 'このリンクにはカードがありません' },
  damaged: { en: 'This link is damaged', ja: 'リンクが壊れています' },
  tooLarge: { en: 'This link is too long to be a card', ja: 'リンクが長すぎて開けません' },
  newerVersion: {
    en: 'This card needs a later version of the app',
    ja: '新しいバージョンのアプリが必要です',
  },
  linkAdvice: {
    en: 'Ask the customer to show the QR code again, or to send the whole link.',
    ja: 'お客様にQRコードをもう一度見せてもらうか、リンク全体を送ってもらってください。',
  },
  versionAdvice: {
    en: 'Close this page and open the link again while online.',
    ja: 'このページを閉じ、オンラインの状態でリンクを開き直してください。',
  },
});
