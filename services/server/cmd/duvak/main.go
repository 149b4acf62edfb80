// Command duvak is the production server and its administration commands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"duvak/server/internal/config"
	"duvak/server/internal/store"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand(env.ToMap(os.Environ())).ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand(environment map[string]string) *cobra.Command {
	root := &cobra.Command{
		Use:               "duvak",
		Short:             "The Duvak server",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(newServeCommand(environment), newMigrateCommand(environment), newStaffCommand(environment))
	return root
}

// runWithStore calls run with a connection to DATABASE_URL.
func runWithStore(ctx context.Context, environment map[string]string, run func(*store.Store) error) error {
	database, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := store.Open(ctx, database.URL)
	if err != nil {
		return err
	}
	defer db.Close()
	return run(db)
}
