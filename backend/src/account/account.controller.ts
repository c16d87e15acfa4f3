import { PATHS } from '@hanken/contract';
import { Body, Controller, Delete, Get, Header, HttpCode, Post, UseFilters } from '@nestjs/common';
import { ApiConsumes, ApiOperation, ApiProduces } from '@nestjs/swagger';
import { Access, SignedIn } from '../auth/access.decorator';
import type { Bearer } from '../auth/auth.service';
import { CodesService } from '../auth/codes.service';
import { Caller, type CallerInfo } from '../common/caller.decorator';
import { AccountService } from './account.service';
import { deletionPage } from './deletion-page';
import { DeletionPageFilter } from './deletion-page.filter';
import { DeletionFormDto } from './dto/deletion-form.dto';

@Controller()
export class AccountController {
  constructor(
    private readonly accounts: AccountService,
    private readonly codes: CodesService,
  ) {}

  @Delete(PATHS.account)
  @Access('account')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete this account, with its photos and tokens' })
  delete(@SignedIn() { account }: Bearer): Promise<void> {
    return this.accounts.delete(account.id);
  }

  @Get(PATHS.accountDeletionPage)
  @Access('public')
  @Header('Vary', 'Accept-Language')
  @ApiOperation({ summary: 'A web page that deletes an account without the app' })
  @ApiProduces('text/html')
  showPage(@Caller() { language }: CallerInfo): string {
    return deletionPage({ step: 'email', language });
  }

  @Post(PATHS.accountDeletionPage)
  @Access('public')
  @HttpCode(200)
  @UseFilters(DeletionPageFilter)
  @ApiOperation({ summary: "The page's form: mails a code or, given one, deletes the account" })
  @ApiConsumes('application/x-www-form-urlencoded')
  @ApiProduces('text/html')
  async submitPage(
    @Body() { email, code }: DeletionFormDto,
    @Caller() caller: CallerInfo,
  ): Promise<string> {
    await (code
      ? this.accounts.deleteWithCode(email, code, caller.client)
      : this.codes.send(email, 'deleteAccount', caller));
    return deletionPage({ step: code ? 'done' : 'code', language: caller.language, email });
  }
}
