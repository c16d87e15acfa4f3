import {
  codeRequestSchema,
  codeSentSchema,
  loginRequestSchema,
  logoutRequestSchema,
  sessionSchema,
} from '@hanken/contract';
import { createZodDto } from 'nestjs-zod';

export class CodeRequestDto extends createZodDto(codeRequestSchema) {}
export class CodeSentDto extends createZodDto(codeSentSchema) {}
export class LoginRequestDto extends createZodDto(loginRequestSchema) {}
export class LogoutRequestDto extends createZodDto(logoutRequestSchema) {}
export class SessionDto extends createZodDto(sessionSchema) {}
