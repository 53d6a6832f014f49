import type { ImportField } from '@owner-dashboard/shared';
import { keyword, keywords, plain } from './cells';

const numbered = (things: string): string =>
  things
    .split(',')
    .flatMap((thing) => ['id', 'number', 'no', 'num', 'ref', 'reference'].map((suffix) => thing + suffix))
    .join(',');
const RECEIPTS = 'transaction,receipt,order,invoice,ticket,check,bill,sale,txn';

/** Totals that may or may not hold tax, and that come before discounts. */
const GROSS = 'gross sales,gross amount,gross total,gross,subtotal';
/** Totals whose name does not say whether they hold tax. */
const VAGUE = 'amount,sale amount,sales amount,sales,revenue,money,value,المبلغ,القيمة,المبيعات';

/** What tills call each field, best name first. */
export const HEADERS: Record<ImportField, string[]> = {
  id: keywords(
    `${numbered(RECEIPTS)},${RECEIPTS},رقم الطلب,رقم الفاتورة,رقم الإيصال,رقم العملية,id,reference`,
  ),
  till: keywords(`${numbered('till,register,terminal,pos')},till,register,terminal,pos,رقم الجهاز`),
  branch: keywords(
    `branch,branch name,store location,store name,store,location,location name,outlet,outlet name,property name,restaurant,restaurant name,site,shop,venue,الفرع,اسم الفرع,فرع,المتجر,${numbered('branch,store,location,outlet')}`,
  ),
  brand: keywords('brand,brand name,concept,العلامة التجارية'),
  date: keywords(
    'date time,date and time,timestamp,transaction date,order date,sale date,receipt date,invoice date,date,order time,transaction time,order date time,opened,opened at,created at,created,ordered at,sold at,paid at,closed at,at,business date,day,التاريخ والوقت,التاريخ,تاريخ الطلب,تاريخ الفاتورة,تاريخ,time',
  ),
  time: keywords(
    'time,transaction time,order time,sale time,receipt time,time of day,opened,opened at,created at,الوقت,وقت الطلب,الساعة,وقت',
  ),
  amount: keywords(
    'net sales,net sale,net sales amount,total net sales,net amount,net total,net revenue,net price,net,total excl tax,total excl vat,total ex vat,total excluding tax,total before tax,sales excl tax,amount excl tax,amount excl vat,صافي المبيعات,الصافي,صافي المبلغ',
  ),
  total: keywords(
    `line total,item total,line amount,total,total amount,total price,total sales,grand total,order total,receipt total,total incl tax,total incl vat,total collected,total paid,amount paid,الإجمالي,المجموع,المبلغ الإجمالي,إجمالي المبيعات,${VAGUE},${GROSS}`,
  ),
  tax: keywords(
    'total tax,tax total,total taxes,total vat,tax,taxes,tax amount,sales tax,vat,vat amount,gst,cgst,sgst,الضريبة,ضريبة,ضريبة القيمة المضافة',
  ),
  tip: keywords('total tips,tip,tips,tip amount,gratuity,الإكرامية,البقشيش'),
  discount: keywords('discount,discounts,discount amount,total discount,الخصم'),
  quantity: keywords(
    'quantity,qty,transaction qty,item quantity,quantity sold,qty sold,units,units sold,الكمية,العدد',
  ),
  price: keywords('unit price,item price,price each,price per unit,price,سعر الوحدة,السعر'),
  item: keywords(
    'item,item name,menu item,product name,product detail,product,article,dish,coffee name,pizza name,product line,الصنف,اسم الصنف,المنتج',
  ),
  payment: keywords(
    'payment method,payment type,payment mode,payment,tender,tender type,paid by,cash type,method,طريقة الدفع,الدفع',
  ),
  orderType: keywords('order type,dining option,dining options,dispatch type,service type,نوع الطلب'),
  deliveryApp: keywords(
    'delivery app,delivery platform,delivery partner,aggregator,تطبيق التوصيل,platform,source,order source,channel',
  ),
  commission: keywords('commission,commission amount,العمولة'),
  loyalty: keywords('loyalty,loyalty member,loyalty card,member,الولاء'),
  type: keywords('receipt type,event type,transaction type,sale type,type,نوع العملية,النوع'),
  status: keywords('status,order status,receipt status,transaction status,payment status,الحالة,حالة الطلب'),
  voided: keywords('voided,void,is void,is voided,cancelled,canceled,is cancelled,ملغي'),
};

const among = (list: string): ((word: string) => boolean) => {
  const words = new Set(keywords(list));
  return (word) => words.has(word);
};

export const isGross = among(GROSS);
export const isVague = among(VAGUE);
/** Such a column names delivery apps only on deliveries: its other rows say "In store" or "Kiosk". */
export const isChannel = among('platform,source,order source,channel');
export const isOwnChannel = among(
  'in store,pos,till,kiosk,web,website,online,app,phone,direct,own,none,na,walk in',
);
export const isDeliveryApp = among(
  'talabat,snoonu,rafeeq,deliveroo,careem,keeta,jahez,uber eats,doordash,just eat,طلبات,سنونو,رفيق',
);
export const isDelivery = among('delivery,توصيل');
export const isVoid = among(
  'void,voided,cancelled,canceled,cancel,deleted,rejected,declined,failed,ملغي,ملغاة,إلغاء',
);
export const isRefund = among(
  'refund,refunds,refunded,return,returned,partial refund,credit note,مرتجع,استرجاع,استرداد,مسترد',
);
export const isSettled = among(
  ',closed,complete,completed,paid,done,settled,delivered,collected,picked up,fulfilled,finished,approved,accepted,captured,success,successful,succeeded,ok,sale,sold,مكتمل,مغلق,مدفوع,تم',
);
export const isCashMovement = among(
  'pay in,pay out,paid in,paid out,payout,cash in,cash out,no sale,float,deposit',
);
export const isYes = among('true,yes,y,1,x,member,نعم');
export const isNo = among(',false,no,n,0,لا');

export const isTotalLabel = (text: string): boolean =>
  /^(?:(?:grand|sub|daily|day|report)[ -]?)?(?:totals?|sum)(?: for .*)?:?$|^(?:ال)?(?:[إا]جمالي|مجموع)(?: الكلي)?:?$/i.test(
    text,
  );

/** A header without its unit or rate, as in "Total (QAR)" and "Tax 5%". "Tax %" is a rate, and stays apart. */
export function headerKey(header: string): string {
  return keyword(
    plain(header)
      .slice(0, 200)
      .replace(/[\d.]+ ?%/, '')
      .replace('%', 'percent')
      .replace(/(?<![a-z])(qar|qr|utc|gmt)(?![a-z])|ر\.ق|\((usd|eur|gbp|sar|aed|local|ريال)\)/gi, ''),
  );
}
