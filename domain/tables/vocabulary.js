// What the words of a heading mean, in English, German, Spanish, French, Italian, Portuguese, Dutch, Polish, Russian
// and Ukrainian. Accents do not count, and compounds such as "Artikelnummer" are split, so their parts are enough.

export const WORDS = {
  date: 'date dated day dt datetime timestamp datum tag fecha dia jour data giorno dzień дата день',
  period: 'month period monat zeitraum mes periodo mois période mese maand miesiąc okres месяц период місяць',
  week: 'week wk woche kalenderwoche kw semana semaine settimana tydzień неделя тиждень',
  report: 'report',
  document: `invoice inv order ordered document doc transaction txn trans delivery posting billing ship shipment
    rechnung rechnungs beleg liefer buchungs factura pedido albarán facture commande livraison fattura documento
    factuur faktury dokumentu dostawy документа отгрузки накладной заказа`,
  sold: `sold sale sales selling sellout delivered shipped invoiced billed verkauf verkaufs verkauft verkaufte
    absatz venta ventas vendida vendidas vendidos vente ventes vendue vendues vendita venduta venda vendas verkocht
    sprzedaż sprzedaży sprzedana продажи продаж продано продажу`,
  stock: `stock stocks inventory onhand soh balance available closing bestand lagerbestand existencias inventario
    giacenza estoque voorraad stan zapas остаток остатки залишок`,
  outlet: `outlet store shop branch venue site filiale filial markt tienda establecimiento pdv magasin negozio loja
    winkel sklep sklepu odbiorca odbiorcy магазин магазина магазину точка точки тт`,
  // The outlet too, unless the file names both: one customer may have many.
  customer: `customer cust client account acct retailer buyer kunde kunden cliente klant klient klienta kontrahent
    kontrahenta клиент клиента клієнт клієнта контрагент контрагента покупатель покупателя`,
  chain:
    'chain banner network kette handelskette cadena enseigne chaîne catena insegna rede keten sieć сеть сети мережа',
  group: 'group parent gruppe grupo groupe gruppo groep grupa группа',
  address: `address addr street adresse anschrift straße strasse dirección domicilio calle rue indirizzo endereço morada
    adres ulica адрес адреса`,
  item: `item product prod article art material goods artikel produkt producto artículo produit articolo prodotto produto
    artigo produktu towar towaru товар товара товару номенклатура номенклатуры продукт продукта`,
  sku: 'sku plu indeks артикул',
  barcode: 'barcode ean upc gtin strichcode штрихкод шк',
  code: `code number no nr num id ref reference key n nummer código cod número referencia codice kod numer symbol код
    номер`,
  name: `name description desc title bezeichnung beschreibung nombre descripción nom libellé désignation nome descrizione
    descrição naam omschrijving nazwa opis наименование название назва найменування`,
  qty: `qty quantity quantities count menge anzahl stückzahl cantidad cant quantité qté quantità qta quantidade qtd qtde
    aantal ilość liczba количество кількість`,
  unit: `unit units pcs pc piece pieces each eaches ea bottle bottles btl can cans st un ud pz stück stk einzel einheiten flaschen unidad
    unidades uds piezas unitario unité unités unitaire pezzi stuks szt sztuk sztuki jednostka jednostkowa jedn
    шт штук ед единица`,
  case: `case cases cs box boxes carton cartons ctn ctns crate crates karton kartons kiste kisten kt krt caja cajas caisse
    caisses colis cartoni colli caixa caixas dozen kartony kartonów kartonie коробки коробок коробке ящиков`,
  pack: 'pack packs packing vpe gebinde pcb colisage embalaje opakowanie opakowaniu упаковка упаковке',
  measure: 'uom measure einheit mengeneinheit me um medida mesure misura eenheid jm miary изм измерения',
  size: 'size größe',
  per: 'per pro je por par za за',
  retail: 'retail wholesale',
  price: 'price rrp preis precio pvp prix prezzo preço prijs cena цена ціна',
  currency: 'usd eur gbp pln rub uah mxn brl chf sek nok dkk czk huf cad aud inr zar dollars euro euros zł руб грн',
  volume: 'volume amount volumen объем',
  status: 'status estado statut stato situação статус',
  open: 'active open aktiv activo actif attivo ativo actief aktywny активен активна',
  closed:
    'closed archived discontinued inactive geschlossen inaktiv cerrado inactivo fermé chiuso zamknięty закрыт закрыта',
  state: 'state',
  lat: 'latitude lat breitengrad latitud latitudine szerokość широта',
  lng: 'longitude lng lon long längengrad longitud longitudine długość долгота довгота',
  total: 'total totals subtotal sum summe gesamt totale totaal razem suma итого всего сумма разом всього',
  supplier: `vendor supplier manufacturer lieferant lieferanten proveedor fournisseur fornitore fornecedor leverancier
    dostawca поставщик постачальник`,
  distributor: 'distributor distribuidor distributeur distributore dystrybutor дистрибьютор',
  cost: 'cost kosten ek einkaufs costo coste custo coût achat inkoop koszt zakupu себестоимость',
  counted: 'counted physical gezählt contado compté contato geteld',
  min: 'min minimum mindest melde mínimo mini minimalny мин минимум минимальный мінімум',
  target: `target max maximum soll ziel höchst maximal objetivo máximo cible maxi massimo maksimum maksymalny docelowy макс
    максимум максимальный целевой`,
  level: 'level nivel niveau',
  shelfward: 'shelfward',
  // Headings that look like a field's but are not, such as "Route Number" and "Volume Sold (Liters)".
  other: `brand category class type city town county country region zip postal
    postcode phone email mail rep agent salesman manager route warehouse batch lot line value revenue turnover tax
    vat discount margin weight kg ml cl hl l liters litres gallons inner due expiry payment free returned returns recorded
    reserved received last prior previous ytd budget forecast ort plz umsatz wert betrag rabatt vorjahr ciudad importe
    valor ville montant importo miasto wartość город стоимость`,
  filler: `of the in on at as is a net list netto neto ht de del du d la le di da do des der w na в на торговая торговой
    торгова`,
};

/** Runs of words, without their accents, that mean one word of the list above. */
export const PHRASES = {
  outlet: /\b(ship to( party)?|point of sale|punto (de venta|vendita)|point de vente|ponto de venda)\b/,
  store: /\b(delivery|shipping|ship)(?= (address|addr|street)\b)/,
  address: /\baddr(ess)? line\b/,
  customer: /\b((sold|bill) to( party)?|raison sociale|razon social|ragione sociale)\b/,
  measure: /^ ?[ju] m ?$/,
  barcode: /\b(bar code|code (a )?barres?|codigo (de )?barras|codice a barre|kod kreskowy)\b|штрих код/,
  chain: /\b(retail chain|key account)\b/,
  sku: /\b(stock code|part (no|number))\b/,
  qty: /кол во|\b(no|number) of\b/,
  cost: /\b(purchase|buying|buy) price\b/,
  min: /\bre ?order (point|level)\b/,
  target: /\b(par level|order up to)\b/,
  previous: /\b[lp]y\b/,
  expiry: /\b(best before|use by|exp|expires|expiration|bb[de]|mhd)\b/,
  onhand: /\bon hand\b/,
  sellout: /\bsell (out|in)\b/,
};
