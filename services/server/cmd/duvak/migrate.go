package main

import (
	"github.com/spf13/cobra"

	"duvak/server/internal/store"
)

func newMigrateCommand(environment map[string]string) *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithStore(command.Context(), environment, func(db *store.Store) error {
				if err := db.Migrate(command.Context()); err != nil {
					return err
				}
				command.PrintErrln("The database schema is up to date.")
				return nil
			})
		},
	}
}
