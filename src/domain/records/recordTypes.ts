import type { z } from 'zod';
import { attachmentSchema } from '../attachments/attachment';
import { businessSchema } from '../businesses/business';
import { categoryRecordSchema } from '../categories/category';
import { contactSchema } from '../contacts/contact';
import { eventSchema } from '../events/event';
import { importMappingSchema, personalMerchantSchema, statementLinkSchema } from '../imports/importRecords';
import { itemSchema } from '../items/item';
import { merchantAliasSchema } from '../items/merchantAlias';
import { mileageRateRecordSchema } from '../mileage/rates';
import { paymentLabelSchema } from '../paymentLabels/paymentLabel';
import { recurringOccurrenceSchema, recurringTemplateSchema } from '../recurring/recurringTemplate';
import { businessYearSchema, checklistAnswerSchema, exportRecordSchema } from '../reports/reportRecords';
import { tripSchema } from '../trips/trip';
import { vehicleSchema } from '../vehicles/vehicle';
import { vehicleYearSchema } from '../vehicles/vehicleYear';

/** Every record type, keyed by the name of its table. */
export const RECORD_SCHEMAS = {
  attachment: attachmentSchema,
  business: businessSchema,
  business_year: businessYearSchema,
  category: categoryRecordSchema,
  checklist_answer: checklistAnswerSchema,
  contact: contactSchema,
  event: eventSchema,
  export_record: exportRecordSchema,
  import_mapping: importMappingSchema,
  item: itemSchema,
  merchant_alias: merchantAliasSchema,
  mileage_rate: mileageRateRecordSchema,
  payment_label: paymentLabelSchema,
  personal_merchant: personalMerchantSchema,
  recurring_occurrence: recurringOccurrenceSchema,
  recurring_template: recurringTemplateSchema,
  statement_link: statementLinkSchema,
  trip: tripSchema,
  vehicle: vehicleSchema,
  vehicle_year: vehicleYearSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
type RecordsByType = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> };
export type RecordOf<Type extends RecordType> = RecordsByType[Type];

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(RECORD_SCHEMAS, name);
}
