CREATE TABLE "Account" (
    "id" UUID NOT NULL,
    "email" TEXT NOT NULL,
    "tag" TEXT NOT NULL,
    "createdAt" TIMESTAMP(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Account_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Session" (
    "id" UUID NOT NULL,
    "accountId" UUID NOT NULL,
    "expiresAt" TIMESTAMP(3) NOT NULL,

    CONSTRAINT "Session_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "MailedCode" (
    "emailDigest" TEXT NOT NULL,
    "codeDigest" TEXT NOT NULL,
    "triesLeft" INTEGER NOT NULL,
    "expiresAt" TIMESTAMP(3) NOT NULL,

    CONSTRAINT "MailedCode_pkey" PRIMARY KEY ("emailDigest")
);

CREATE TABLE "Ban" (
    "emailDigest" TEXT NOT NULL,
    "createdAt" TIMESTAMP(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Ban_pkey" PRIMARY KEY ("emailDigest")
);

CREATE TABLE "Quota" (
    "key" TEXT NOT NULL,
    "used" INTEGER NOT NULL,
    "expiresAt" TIMESTAMP(3) NOT NULL,

    CONSTRAINT "Quota_pkey" PRIMARY KEY ("key")
);

CREATE TABLE "CatalogRelease" (
    "version" INTEGER NOT NULL,
    "hash" TEXT NOT NULL,
    "document" TEXT NOT NULL,
    "publishedAt" TIMESTAMP(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "CatalogRelease_pkey" PRIMARY KEY ("version")
);

CREATE TABLE "SpentKey" (
    "key" TEXT NOT NULL,

    CONSTRAINT "SpentKey_pkey" PRIMARY KEY ("key")
);

CREATE TABLE "Photo" (
    "key" TEXT NOT NULL,
    "accountId" UUID NOT NULL,
    "file" UUID NOT NULL,
    "parkId" TEXT NOT NULL,
    "takenOn" TEXT NOT NULL,
    "width" INTEGER NOT NULL,
    "height" INTEGER NOT NULL,
    "lot" DOUBLE PRECISION NOT NULL,
    "eligibleAt" TIMESTAMP(3) NOT NULL,
    "hidden" BOOLEAN NOT NULL DEFAULT false,

    CONSTRAINT "Photo_pkey" PRIMARY KEY ("key")
);

CREATE TABLE "Report" (
    "id" SERIAL NOT NULL,
    "photoKey" TEXT NOT NULL,
    "accountId" UUID,
    "reason" TEXT NOT NULL,
    "reviewed" BOOLEAN NOT NULL DEFAULT false,
    "createdAt" TIMESTAMP(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Report_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "LooseFile" (
    "file" UUID NOT NULL,
    "expiresAt" TIMESTAMP(3) NOT NULL,

    CONSTRAINT "LooseFile_pkey" PRIMARY KEY ("file")
);

CREATE UNIQUE INDEX "Account_email_key" ON "Account"("email");

CREATE INDEX "Session_accountId_idx" ON "Session"("accountId");

CREATE INDEX "Session_expiresAt_idx" ON "Session"("expiresAt");

CREATE INDEX "MailedCode_expiresAt_idx" ON "MailedCode"("expiresAt");

CREATE INDEX "Quota_expiresAt_idx" ON "Quota"("expiresAt");

CREATE INDEX "Photo_accountId_idx" ON "Photo"("accountId");

CREATE INDEX "Photo_lot_idx" ON "Photo"("lot");

CREATE INDEX "Photo_eligibleAt_lot_idx" ON "Photo"("eligibleAt", "lot");

CREATE INDEX "Report_accountId_idx" ON "Report"("accountId");

CREATE INDEX "Report_reviewed_idx" ON "Report"("reviewed");

CREATE UNIQUE INDEX "Report_photoKey_accountId_key" ON "Report"("photoKey", "accountId");

CREATE INDEX "LooseFile_expiresAt_idx" ON "LooseFile"("expiresAt");

ALTER TABLE "Session" ADD CONSTRAINT "Session_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES "Account"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Photo" ADD CONSTRAINT "Photo_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES "Account"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Report" ADD CONSTRAINT "Report_photoKey_fkey" FOREIGN KEY ("photoKey") REFERENCES "Photo"("key") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Report" ADD CONSTRAINT "Report_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES "Account"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- However a photo's row goes, a cascade included, the same transaction queues its files.
CREATE FUNCTION loosen_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO "LooseFile" ("file", "expiresAt") VALUES (OLD."file", 'epoch');
    RETURN NULL;
END $$;

CREATE TRIGGER "Photo_loosen_file" AFTER DELETE ON "Photo" FOR EACH ROW EXECUTE FUNCTION loosen_file();
