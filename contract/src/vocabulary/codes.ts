import * as z from 'zod';

export const BUSINESS_TYPES = [
  'factory',
  'sample_room',
  'mill',
  'fabric_supplier',
  'trims_supplier',
  'packaging_supplier',
  'printing_workshop',
  'embroidery_workshop',
  'trading_company',
  'wholesaler',
  'sourcing_agent',
] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];
export const businessTypeSchema = z.enum(BUSINESS_TYPES);

export const CATEGORIES = [
  't_shirts',
  'polos',
  'shirts',
  'hoodies',
  'knitwear',
  'outerwear',
  'suits',
  'trousers',
  'denim',
  'dresses',
  'activewear',
  'swimwear',
  'underwear',
  'sleepwear',
  'kidswear',
  'workwear',
  'socks',
  'headwear',
  'bags',
  'accessories',
  'fabric',
  'trims',
  'packaging',
] as const;
export type Category = (typeof CATEGORIES)[number];
export const categorySchema = z.enum(CATEGORIES);

export const SERVICES = [
  'oem',
  'odm',
  'pattern_making',
  'sampling',
  'fabric_sourcing',
  'cut_and_sew',
  'dyeing',
  'washing',
  'printing',
  'embroidery',
  'private_label',
  'custom_packaging',
  'inspection',
  'export',
  'dropshipping',
] as const;
export type Service = (typeof SERVICES)[number];
export const serviceSchema = z.enum(SERVICES);

export const WORK_MODE_KINDS = [
  'ready_stock',
  'branded_ready_stock',
  'custom',
  'materials',
] as const;
export type WorkModeKind = (typeof WORK_MODE_KINDS)[number];
export const workModeKindSchema = z.enum(WORK_MODE_KINDS);

export const QUALITY_LEVELS = ['basic', 'mid', 'premium'] as const;
export const qualityLevelSchema = z.enum(QUALITY_LEVELS);

export const BUSINESS_STATUSES = [
  'draft',
  'pending_review',
  'approved',
  'rejected',
  'closed',
] as const;
export type BusinessStatus = (typeof BUSINESS_STATUSES)[number];
export const businessStatusSchema = z.enum(BUSINESS_STATUSES);

export const ORDER_KINDS = ['custom', 'catalog'] as const;
export const orderKindSchema = z.enum(ORDER_KINDS);

export const ORDER_STATUSES = [
  'draft',
  'offered',
  'accepted',
  'in_progress',
  'shipped',
  'closed',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export const orderStatusSchema = z.enum(ORDER_STATUSES);

export const OFFER_STATES = [
  'open',
  'asked',
  'accepted',
  'declined',
  'lost',
  'expired',
  'released',
  'withdrawn',
] as const;
export type OfferState = (typeof OFFER_STATES)[number];
export const offerStateSchema = z.enum(OFFER_STATES);

export const STEP_KINDS = [
  'sample',
  'sample_approval',
  'bulk_production',
  'qc',
  'shipping',
] as const;
export type StepKind = (typeof STEP_KINDS)[number];
export const stepKindSchema = z.enum(STEP_KINDS);
