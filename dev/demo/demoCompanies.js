import { computeCheckDigit } from '@tenlo/domain/imei';

export const DEMO_MODELS = [
  { tac: '35915694', brand: 'Samsung', model: 'Galaxy A15' },
  { tac: '35971569', brand: 'Samsung', model: 'Galaxy A05' },
  { tac: '35116943', brand: 'Samsung', model: 'Galaxy A06' },
  { tac: '35190485', brand: 'Samsung', model: 'Galaxy A16' },
  { tac: '35979550', brand: 'Samsung', model: 'Galaxy A25 5G' },
  { tac: '35626033', brand: 'Motorola', model: 'Moto G05' },
  { tac: '35480328', brand: 'Motorola', model: 'Moto G24' },
  { tac: '35916781', brand: 'Motorola', model: 'Moto G34 5G' },
  { tac: '35467330', brand: 'Motorola', model: 'Moto E14' },
  { tac: '86964407', brand: 'Xiaomi', model: 'Redmi 13C' },
  { tac: '86991407', brand: 'Xiaomi', model: 'Redmi 14C' },
  { tac: '86991206', brand: 'Xiaomi', model: 'Redmi Note 13' },
  { tac: '86917707', brand: 'Honor', model: 'X6b' },
  { tac: '86572806', brand: 'Honor', model: 'X7b' },
  { tac: '86986506', brand: 'Oppo', model: 'A38' },
  { tac: '86979806', brand: 'Oppo', model: 'A58' },
];

export const DEMO_COMPANIES = [
  {
    name: 'Móvil Norte',
    locales: ['es', 'en'],
    stores: [
      {
        name: 'Plaza Centro',
        supportPhone: '+52 55 5555 0101',
        lat: 19.4326,
        lng: -99.1332,
        radiusM: 150,
      },
      {
        name: 'Galerías Norte',
        supportPhone: '+52 55 5555 0102',
        lat: 19.4847,
        lng: -99.1285,
        radiusM: 150,
      },
      {
        name: 'Mercado Juárez',
        supportPhone: '+52 55 5555 0103',
        lat: 19.4262,
        lng: -99.1547,
        radiusM: 150,
      },
    ],
  },
  {
    name: 'Sunrise Wireless',
    locales: ['en', 'es'],
    stores: [
      {
        name: 'Market Square',
        supportPhone: '+1 210 555 0141',
        lat: 29.4251,
        lng: -98.4995,
        radiusM: 150,
      },
      {
        name: 'South Park',
        supportPhone: '+1 210 555 0142',
        lat: 29.3552,
        lng: -98.5314,
        radiusM: 250,
      },
    ],
  },
];

/** The valid IMEI with this six-digit `serialNumber`, by default of a Galaxy A15. */
export function buildImei(serialNumber, tac = DEMO_MODELS[0].tac) {
  const digits = tac + String(serialNumber).padStart(6, '0');
  return digits + computeCheckDigit(digits);
}

export const BLOCKLISTED_IMEI = buildImei(999_999);
export const UNKNOWN_MODEL_IMEI = '490154203237518';
