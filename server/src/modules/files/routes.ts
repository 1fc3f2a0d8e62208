import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getBusinessFile } from './find-file.ts';
import { receiveUpload, UPLOAD_FIELD } from './receive-upload.ts';
import { fileSchema, uploadQuerySchema } from './schemas.ts';
import { sendFile } from './send-file.ts';

export const routes = [
  defineRoute({
    method: 'post',
    path: '/files',
    operationId: 'createFile',
    requiredRole: 'staff',
    query: uploadQuerySchema,
    uploadField: UPLOAD_FIELD,
    response: fileSchema,
    status: 201,
    handle: (dependencies, { session, query, request, response }) =>
      receiveUpload(dependencies, {
        businessId: session.businessId,
        name: query.name,
        request,
        response,
      }),
  }),
  defineRoute({
    method: 'get',
    path: '/files/:id',
    operationId: 'getFileContent',
    requiredRole: 'staff',
    params: idParamsSchema,
    async handle({ database, fileStorage }, { session, params, request, response }) {
      const file = await getBusinessFile(database, session.businessId, params.id);
      await sendFile(fileStorage, file, request, response);
    },
  }),
];
