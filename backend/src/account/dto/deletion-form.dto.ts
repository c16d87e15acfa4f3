import { loginRequestSchema } from '@hanken/contract';
import { createZodDto } from 'nestjs-zod';

export class DeletionFormDto extends createZodDto(loginRequestSchema) {}
