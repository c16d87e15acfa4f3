import { LIMITS, PATHS, PHOTO_FIELD, type Takedowns, type Uploaded } from '@hanken/contract';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Param,
  Post,
  Res,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import {
  ApiBody,
  ApiConsumes,
  ApiCreatedResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import type { Response } from 'express';
import { Access, SignedIn } from '../auth/access.decorator';
import type { Bearer } from '../auth/auth.service';
import { ApiError } from '../common/api-error';
import { Caller, type CallerInfo } from '../common/caller.decorator';
import { answerUnchanged } from '../common/revalidation';
import type { Size } from '../media/media.service';
import { DailyService } from './daily.service';
import { KEY_PATTERN, KeyParamsDto } from './dto/key-params.dto';
import {
  CommunityPhotoDto,
  PhotoIdsDto,
  TakedownsDto,
  UploadedDto,
  UploadFormDto,
  UploadRequestDto,
} from './dto/photo.dto';
import { PhotosService } from './photos.service';
import { UploadsService } from './uploads.service';

const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 16, fieldSize: 1024 };
const JPEG = { content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } };

@Controller()
export class PhotosController {
  constructor(
    private readonly photos: PhotosService,
    private readonly uploads: UploadsService,
    private readonly daily: DailyService,
  ) {}

  @Post(PATHS.photos)
  @Access('account')
  @UseInterceptors(FileInterceptor(PHOTO_FIELD, { limits: FORM_LIMITS }))
  @ApiOperation({ summary: 'Share a photo' })
  @ApiConsumes('multipart/form-data')
  @ApiBody({ type: UploadFormDto })
  @ApiCreatedResponse({ type: UploadedDto })
  upload(
    @Body() fields: UploadRequestDto,
    @UploadedFile() file: { buffer: Buffer } | undefined,
    @SignedIn() { account }: Bearer,
    @Caller() { client }: CallerInfo,
  ): Promise<Uploaded> {
    if (!file) {
      throw new ApiError('invalid_request', `Send the image as the file field "${PHOTO_FIELD}".`);
    }
    return this.uploads.accept({ ...fields, bytes: file.buffer, account, client });
  }

  @Get(PATHS.dailyPhotos)
  @Access('public')
  @ApiOperation({ summary: "Today's draw of community photos" })
  @ApiOkResponse({ type: [CommunityPhotoDto] })
  async listDaily(@Res() response: Response): Promise<void> {
    (await this.daily.answer.get()).send(response);
  }

  @Post(PATHS.withdrawals)
  @Access('public')
  @HttpCode(204)
  @ApiOperation({ summary: 'Withdraw photos by the secret ids that they were shared under' })
  withdraw(@Body() { ids }: PhotoIdsDto, @Caller() { client }: CallerInfo): Promise<void> {
    return this.photos.withdraw(ids, client);
  }

  @Post(PATHS.takedowns)
  @Access('public')
  @HttpCode(200)
  @ApiOperation({ summary: 'Which of the photos with these secret ids are hidden or removed' })
  @ApiOkResponse({ type: TakedownsDto })
  findTakedowns(@Body() { ids }: PhotoIdsDto): Promise<Takedowns> {
    return this.photos.findTakedowns(ids);
  }

  @Get(PATHS.image(KEY_PATTERN))
  @Access('public')
  @ApiOperation({ summary: "A photo's image" })
  @ApiOkResponse(JPEG)
  image(@Param() { key }: KeyParamsDto, @Res() response: Response): Promise<void> {
    return this.sendJpeg(key, 'image', response);
  }

  @Get(PATHS.thumbnail(KEY_PATTERN))
  @Access('public')
  @ApiOperation({ summary: "A photo's thumbnail" })
  @ApiOkResponse(JPEG)
  thumbnail(@Param() { key }: KeyParamsDto, @Res() response: Response): Promise<void> {
    return this.sendJpeg(key, 'thumbnail', response);
  }

  private async sendJpeg(key: string, size: Size, response: Response): Promise<void> {
    const jpeg = await this.photos.read(key, size);
    if (!answerUnchanged(response, `"${key}/${size}"`, 'private')) {
      response.type('jpeg').end(jpeg);
    }
  }
}
