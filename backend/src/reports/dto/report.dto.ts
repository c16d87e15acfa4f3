import { reportRequestSchema } from '@hanken/contract';
import { createZodDto } from 'nestjs-zod';

export class ReportRequestDto extends createZodDto(reportRequestSchema) {}
