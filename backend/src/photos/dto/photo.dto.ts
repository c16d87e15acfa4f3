import {
  communityPhotoSchema,
  PHOTO_FIELD,
  photoIdsSchema,
  takedownsSchema,
  uploadedSchema,
  uploadRequestSchema,
} from '@hanken/contract';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class UploadRequestDto extends createZodDto(uploadRequestSchema) {}
/** For the OpenAPI document: the file reaches the controller apart from the other fields. */
export class UploadFormDto extends createZodDto(
  uploadRequestSchema.extend({ [PHOTO_FIELD]: z.string().meta({ format: 'binary' }) }),
) {}
export class UploadedDto extends createZodDto(uploadedSchema) {}
export class CommunityPhotoDto extends createZodDto(communityPhotoSchema) {}
export class PhotoIdsDto extends createZodDto(photoIdsSchema) {}
export class TakedownsDto extends createZodDto(takedownsSchema) {}
