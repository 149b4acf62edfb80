package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"duvak/server/internal/auth"
	"duvak/server/internal/clock"
	"duvak/server/internal/store"
)

func newStaffCommand(environment map[string]string) *cobra.Command {
	var phone, name string

	create := newStaffSubcommand(environment, "create", "Create a staff account and print its password",
		func(command *cobra.Command, service *auth.Service) error {
			return issuePassword(command, service, func(password auth.Password) error {
				return service.CreateStaff(command.Context(), phone, name, password)
			})
		})
	create.Flags().StringVar(&name, "name", "", "the staff member's name")
	cobra.CheckErr(create.MarkFlagRequired("name"))

	reset := newStaffSubcommand(environment, "reset", "Print a new password, revoke the sessions and enable the account",
		func(command *cobra.Command, service *auth.Service) error {
			return issuePassword(command, service, func(password auth.Password) error {
				return service.ResetStaff(command.Context(), phone, password)
			})
		})

	disable := newStaffSubcommand(environment, "disable", "Revoke the sessions and prevent sign-in",
		func(command *cobra.Command, service *auth.Service) error {
			return service.DisableStaff(command.Context(), phone)
		})

	staff := &cobra.Command{Use: "staff", Short: "Manage staff accounts"}
	staff.PersistentFlags().StringVar(&phone, "phone", "", "the account's phone number")
	cobra.CheckErr(staff.MarkPersistentFlagRequired("phone"))
	staff.AddCommand(create, reset, disable)
	return staff
}

func newStaffSubcommand(environment map[string]string, name, description string, run func(*cobra.Command, *auth.Service) error) *cobra.Command {
	return &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithStore(command.Context(), environment, func(db *store.Store) error {
				if err := db.CheckSchema(command.Context()); err != nil {
					return err
				}
				return run(command, &auth.Service{Store: db, Clock: clock.System{}, HashCost: auth.ProductionHashCost})
			})
		},
	}
}

// issuePassword generates a password, saves it, and prints it alone on standard output.
func issuePassword(command *cobra.Command, service *auth.Service, save func(auth.Password) error) error {
	password, err := service.GeneratePassword()
	if err != nil {
		return err
	}
	if err := save(password); err != nil {
		return err
	}
	_, err = fmt.Fprintln(command.OutOrStdout(), password.PlainText)
	return err
}
