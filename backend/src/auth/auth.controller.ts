import { PATHS, type CodeSent, type Session } from '@hanken/contract';
import { Body, Controller, Header, HttpCode, Post } from '@nestjs/common';
import { ApiBody, ApiExtraModels, ApiOkResponse, ApiOperation, refs } from '@nestjs/swagger';
import { Caller, type CallerInfo } from '../common/caller.decorator';
import { Access, SignedIn } from './access.decorator';
import { AuthService, type Bearer } from './auth.service';
import { CodesService } from './codes.service';
import {
  CodeRequestDto,
  CodeSentDto,
  LoginRequestDto,
  LogoutRequestDto,
  SessionDto,
} from './dto/auth.dto';

@Controller()
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly codes: CodesService,
  ) {}

  @Post(PATHS.register)
  @Access('public')
  @HttpCode(200)
  @ApiOperation({ summary: 'Mail a sign-in code' })
  @ApiOkResponse({ type: CodeSentDto })
  sendCode(@Body() { email }: CodeRequestDto, @Caller() caller: CallerInfo): Promise<CodeSent> {
    return this.codes.send(email, 'signIn', caller);
  }

  @Post(PATHS.login)
  @Access('public')
  @HttpCode(200)
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Trade a code for a token or, given none, mail one' })
  @ApiExtraModels(SessionDto)
  @ApiOkResponse({ schema: { oneOf: refs(SessionDto, CodeSentDto) } })
  signIn(
    @Body() { email, code }: LoginRequestDto,
    @Caller() caller: CallerInfo,
  ): Promise<Session | CodeSent> {
    return code ? this.auth.signIn(email, code, caller.client) : this.sendCode({ email }, caller);
  }

  @Post(PATHS.logout)
  @Access('optional')
  @HttpCode(204)
  @ApiOperation({ summary: 'Revoke this token, or one that is sent without its signature' })
  @ApiBody({ type: LogoutRequestDto, required: false })
  signOut(@Body() { unsignedToken }: LogoutRequestDto, @SignedIn() bearer?: Bearer): Promise<void> {
    return this.auth.signOut(bearer?.sessionId ?? this.auth.sessionIdIn(unsignedToken));
  }
}
