generator client {
  provider   = "prisma-client-js"
  engineType = "client"
  // npm leaves a dot folder alone when it prunes.
  output     = "../../node_modules/@hanken/.prisma"
}

datasource db {
  provider = "postgresql"
  url      = env("DATABASE_URL")
}

model Account {
  id        String    @id @default(uuid()) @db.Uuid
  email     String    @unique
  /// Shown with the account's photos, in place of anything that identifies it.
  tag       String    @default(nanoid(16))
  createdAt DateTime  @default(now())
  sessions  Session[]
  photos    Photo[]
  reports   Report[]
}

/// A token works only while its row is here.
model Session {
  id        String   @id @default(uuid()) @db.Uuid
  accountId String   @db.Uuid
  account   Account  @relation(fields: [accountId], references: [id], onDelete: Cascade)
  expiresAt DateTime

  @@index([accountId])
  @@index([expiresAt])
}

model MailedCode {
  emailDigest String   @id
  codeDigest  String
  triesLeft   Int
  expiresAt   DateTime

  @@index([expiresAt])
}

/// Outlives the account, so that deleting it and signing in again lifts nothing.
model Ban {
  emailDigest String   @id
  createdAt   DateTime @default(now())
}

/// How much of one limit one subject has used in the current window.
model Quota {
  key       String   @id
  used      Int
  expiresAt DateTime

  @@index([expiresAt])
}

model CatalogRelease {
  version     Int      @id
  hash        String
  /// The JSON that phones download.
  document    String
  publishedAt DateTime @default(now())
}

/// Every key ever uploaded or withdrawn. Both insert here first, which settles their races.
model SpentKey {
  key String @id
}

/// A trigger moves a deleted photo's `file` to LooseFile.
model Photo {
  key        String   @id
  accountId  String   @db.Uuid
  account    Account  @relation(fields: [accountId], references: [id], onDelete: Cascade)
  file       String   @db.Uuid
  parkId     String
  takenOn    String
  width      Int
  height     Int
  /// A random place from 0 to 1, for the daily draw.
  lot        Float
  /// The later of its upload and 04:00 after `takenOn` at its park.
  eligibleAt DateTime
  hidden     Boolean  @default(false)
  reports    Report[]

  @@index([accountId])
  @@index([lot])
  @@index([eligibleAt, lot])
}

model Report {
  id        Int      @id @default(autoincrement())
  photoKey  String
  photo     Photo    @relation(fields: [photoKey], references: [key], onDelete: Cascade)
  /// Null if sent while signed out, or once the account is deleted.
  accountId String?  @db.Uuid
  account   Account? @relation(fields: [accountId], references: [id], onDelete: SetNull)
  reason    String
  reviewed  Boolean  @default(false)
  createdAt DateTime @default(now())

  @@unique([photoKey, accountId])
  @@index([accountId])
  @@index([reviewed])
}

/// Files in MEDIA_DIR that no photo owns: an upload under way, or what a deleted photo left.
model LooseFile {
  file      String   @id @db.Uuid
  expiresAt DateTime

  @@index([expiresAt])
}
