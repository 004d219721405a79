import * as z from 'zod';
import {createPageSchema} from '../api/pagination';
import {defineRoutes} from '../api/route';
import {idSchema} from '../values/strings';
import {supplierQuerySchema, supplierSchema} from './directorySchemas';
import {fileReferenceSchema, profileChangesSchema, profileSchema} from './schemas';

export const profileRoutes = defineRoutes({
  getProfile: {
    method: 'GET',
    path: '/profile',
    summary: 'Read the profile of the caller’s business',
    permission: 'profile.read',
    response: profileSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/profile',
    summary: 'Replace the given fields of the profile and keep the others',
    permission: 'profile.edit',
    body: profileChangesSchema,
    response: profileSchema,
  },
  addProfilePhoto: {
    method: 'POST',
    path: '/profile/photos',
    summary: 'Append an uploaded photo to the profile, which holds at most six',
    permission: 'profile.edit',
    body: fileReferenceSchema,
    response: profileSchema,
  },
  listSuppliers: {
    method: 'GET',
    path: '/office/suppliers',
    summary: 'Search the supplier directory, in name order',
    permission: 'office.operate',
    query: supplierQuerySchema,
    response: createPageSchema(supplierSchema),
  },
  getSupplier: {
    method: 'GET',
    path: '/office/suppliers/:businessId',
    summary: 'Read a supplier and its profile',
    permission: 'office.operate',
    params: z.object({businessId: idSchema}),
    response: supplierSchema,
  },
});
