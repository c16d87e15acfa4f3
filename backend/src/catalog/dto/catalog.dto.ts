import { catalogQuerySchema, catalogSchema } from '@hanken/contract';
import { createZodDto } from 'nestjs-zod';

export class CatalogQueryDto extends createZodDto(catalogQuerySchema) {}
export class CatalogDto extends createZodDto(catalogSchema) {}
