import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LogReader } from './logReader.ts';
import { LogsController } from './logs.controller.ts';
import { LogStatements } from './logStatements.ts';
import { LOG_TABLES } from './logTables.ts';
import { LogWriter } from './logWriter.ts';

@Module({
  imports: [TypeOrmModule.forFeature(Object.values(LOG_TABLES).map(({ entity }) => entity))],
  controllers: [LogsController],
  providers: [LogReader, LogStatements, LogWriter],
  exports: [LogReader, LogWriter],
})
export class LogsModule {}
