import {
  formatRupiah,
  type Language,
  openPaymentStatuses,
  type PaymentDestination,
  schoolDate,
  schoolTime,
  zoneLabel,
} from '@pesantren/contract';
import escapeHtml from 'escape-html';
import type { SchoolState } from '../../../platform/schoolState';
import type { PaymentRow } from '../purpose';
import { gatewayOutcomes } from './gateway';

const indonesian = {
  title: 'Pembayaran',
  created: 'Menunggu pembayaran',
  pending: 'Menunggu pembayaran',
  paid: 'Pembayaran diterima',
  failed: 'Pembayaran gagal',
  expired: 'Pembayaran kedaluwarsa',
  cancelled: 'Pembayaran dibatalkan',
  reversed: 'Pembayaran dikoreksi',
  bank_transfer: 'Bank',
  e_wallet: 'Dompet digital',
  accountNumber: 'Nomor tujuan',
  accountName: 'Atas nama',
  reference: 'Kode pembayaran',
  deadline: 'Bayar sebelum',
  transfer:
    'Kirim tepat sejumlah ini, dan tulis kode pembayaran pada berita transfer. Bagian keuangan akan mengonfirmasinya.',
  atOffice:
    'Pesantren belum mencantumkan rekening. Hubungi bagian keuangan dan sebutkan kode pembayaran ini.',
  back: 'Tutup halaman ini untuk kembali ke aplikasi.',
  demo: 'Ini demo: jangan kirim uang. Pilih hasilnya di sini.',
  commands: { paid: 'Simulasikan berhasil', failed: 'Simulasikan gagal', expired: 'Simulasikan kedaluwarsa' },
};

const wording: Record<Language, typeof indonesian> = {
  id: indonesian,
  en: {
    title: 'Payment',
    created: 'Waiting for payment',
    pending: 'Waiting for payment',
    paid: 'Payment received',
    failed: 'Payment failed',
    expired: 'Payment expired',
    cancelled: 'Payment cancelled',
    reversed: 'Payment reversed',
    bank_transfer: 'Bank',
    e_wallet: 'E-wallet',
    accountNumber: 'Account number',
    accountName: 'Account holder',
    reference: 'Payment reference',
    deadline: 'Pay before',
    transfer:
      'Send exactly this amount, and write the reference in the transfer’s note. The finance desk will confirm it.',
    atOffice: 'The school has not listed an account yet. Contact the finance desk and quote this reference.',
    back: 'Close this page to return to the app.',
    demo: 'This is a demo: send no money. Choose the outcome here.',
    commands: { paid: 'Simulate success', failed: 'Simulate failure', expired: 'Simulate expiry' },
  },
};

const STYLE = `
body { margin: 0; background: #F7FAF8; color: #111827; font: 15px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
header { background: linear-gradient(#123F2E, #04140D); color: #FFFFFF; border-radius: 0 0 36px 36px }
header, main { max-width: 440px; margin: auto; padding: 20px }
header p { margin: 4px 0; color: #8FD9AE }
h1 { margin: 0; font-size: 30px }
dl { margin: 0; padding: 4px 16px 16px; background: #FFFFFF; border: 1px solid #E5E7EB; border-radius: 20px }
dt { margin-top: 12px; font-size: 13px }
dt, main p { color: #4B5563 }
dd { margin: 0; font-size: 18px; font-weight: 600; -webkit-user-select: all; user-select: all }
button { width: 100%; min-height: 54px; margin-bottom: 12px; border: 0; border-radius: 27px; background: #E4F5EC; color: #0F7A3D; font: 600 16px system-ui, sans-serif }
button:first-of-type { background: #0F7A3D; color: #FFFFFF }`;

const tag = (name: string, text: string) => `<${name}>${escapeHtml(text)}</${name}>`;

/** Names nobody, since anyone who is sent the address can read it. */
export function checkoutPage(
  { school, isDemo }: SchoolState,
  payment: PaymentRow & { language: Language },
  destination?: PaymentDestination,
): string {
  const words = wording[payment.language];
  const facts: [string, string][] = [[words.reference, payment.reference]];
  const below: string[] = [];

  if (openPaymentStatuses.includes(payment.status)) {
    if (destination) {
      const { method, provider, accountNumber, accountName } = destination;
      facts.unshift(
        [words[method], provider],
        [words.accountNumber, accountNumber],
        [words.accountName, accountName],
      );
    }
    const { timeZone } = school;
    const day = schoolDate(payment.expiresAt, timeZone).split('-').reverse().join('/');
    facts.push([words.deadline, `${day} ${schoolTime(payment.expiresAt, timeZone)} ${zoneLabel(timeZone)}`]);
    below.push(tag('p', isDemo ? words.demo : destination ? words.transfer : words.atOffice));
    if (isDemo) {
      const buttons = gatewayOutcomes.map(
        (outcome) =>
          `<button formaction="/checkout/${escapeHtml(payment.providerRef)}/${outcome}">${words.commands[outcome]}</button>`,
      );
      below.push(`<form method="post">${buttons.join('')}</form>`);
    }
  }

  return `<!doctype html>
<html lang="${payment.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
${tag('title', `${words.title} · ${school.name}`)}
<style>${STYLE}</style>
<header>${tag('p', school.name)}${tag('h1', formatRupiah(payment.amount))}${tag('p', words[payment.status])}</header>
<main>
<dl>${facts.map(([name, value]) => tag('dt', name) + tag('dd', value)).join('')}</dl>
${below.join('')}${tag('p', words.back)}
</main>
</html>`;
}
