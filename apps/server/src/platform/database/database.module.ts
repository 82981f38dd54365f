import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DataSource, type DataSourceOptions } from 'typeorm';
import { UserEntity } from '../access/user.entity.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { connectionOptions, openAndMigrate } from './connection.ts';
import { Database } from './database.ts';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [SETTINGS],
      useFactory: async (settings: Settings) => ({
        ...(await connectionOptions(settings)),
        autoLoadEntities: true,
        toRetry: () => false,
      }),
      dataSourceFactory: options => openAndMigrate(options as DataSourceOptions),
    }),
    TypeOrmModule.forFeature([UserEntity]),
  ],
  providers: [
    {
      provide: Database,
      inject: [DataSource],
      useFactory: ({ manager }: DataSource) => new Database(manager),
    },
  ],
  exports: [Database],
})
export class DatabaseModule {}
