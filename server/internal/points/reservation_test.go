package points_test

import (
	"errors"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/points"
)

// createResearcher also checks the ledger's invariant when the test ends.
func createResearcher(t *testing.T) *apitest.Client {
	t.Helper()
	server := apitest.NewServer(t)
	t.Cleanup(func() { server.AssertLedgersBalanced(t) })
	return server.CreateResearcher(t)
}

func reservePoints(client *apitest.Client, messageID uuid.UUID, amount int) error {
	return client.Server.App.DB.Transaction(func(tx *gorm.DB) error {
		return points.ReservePoints(tx, client.User.ID, messageID, amount)
	})
}

func releasePoints(client *apitest.Client, messageID uuid.UUID, amount int) error {
	return client.Server.App.DB.Transaction(func(tx *gorm.DB) error {
		return points.ReleasePoints(tx, client.User.ID, messageID, amount)
	})
}

func refundPoints(client *apitest.Client, messageID uuid.UUID) error {
	return client.Server.App.DB.Transaction(func(tx *gorm.DB) error {
		return points.RefundPoints(tx, client.User.ID, messageID)
	})
}

func settlePoints(t *testing.T, client *apitest.Client, messageID, conversationID uuid.UUID) (chargedPoints int) {
	t.Helper()
	require.NoError(t, client.Server.App.DB.Transaction(func(tx *gorm.DB) (err error) {
		chargedPoints, err = points.SettlePoints(tx, client.User.ID, messageID, conversationID)
		return err
	}))
	return chargedPoints
}

func chargePoints(client *apitest.Client, amount int) error {
	return client.Server.App.DB.Transaction(func(tx *gorm.DB) error {
		return points.ChargePoints(tx, client.User.ID, api.PointsReasonConsult, uuid.New(), amount)
	})
}

func TestReservationsSettleOnceIntoOneEntry(t *testing.T) {
	t.Parallel()
	client, messageID := createResearcher(t), uuid.New()
	for _, amount := range []int{points.TurnCost, points.ToolCost, points.ToolCost} {
		require.NoError(t, reservePoints(client, messageID, amount))
	}

	firstCharge := settlePoints(t, client, messageID, uuid.New())
	secondCharge := settlePoints(t, client, messageID, uuid.New())

	page := apitest.Get[api.PointsPage](t, client, "/points")
	assert.Equal(t, points.TurnCost+2*points.ToolCost, firstCharge)
	assert.Zero(t, secondCharge)
	assert.Equal(t, points.SignupCredit-firstCharge, page.Balance)
	require.Len(t, page.Items, 2)
	assert.Equal(t, messageID.String(), page.Items[0].RefID)
	assert.Equal(t, new(2), page.Items[0].ToolCallCount)
}

func TestRefundRestoresBalanceOnceWithoutEntry(t *testing.T) {
	t.Parallel()
	client, messageID := createResearcher(t), uuid.New()
	require.NoError(t, reservePoints(client, messageID, 3))

	for range 2 {
		require.NoError(t, refundPoints(client, messageID))
	}

	page := apitest.Get[api.PointsPage](t, client, "/points")
	assert.Equal(t, points.SignupCredit, page.Balance)
	assert.Len(t, page.Items, 1)
}

func TestReleasedPointsAreNotSettled(t *testing.T) {
	t.Parallel()
	client, messageID := createResearcher(t), uuid.New()
	require.NoError(t, reservePoints(client, messageID, points.TurnCost+points.ToolCost))

	require.NoError(t, releasePoints(client, messageID, points.ToolCost))

	assert.Equal(t, points.TurnCost, settlePoints(t, client, messageID, uuid.New()))
	assert.Equal(t, points.SignupCredit-points.TurnCost, client.GetBalance(t))
}

func TestReleaseAfterRefundAddsNoPoints(t *testing.T) {
	t.Parallel()
	client, messageID := createResearcher(t), uuid.New()
	require.NoError(t, reservePoints(client, messageID, points.TurnCost+points.ToolCost))
	require.NoError(t, refundPoints(client, messageID))

	require.NoError(t, releasePoints(client, messageID, points.ToolCost))

	assert.Equal(t, points.SignupCredit, client.GetBalance(t))
}

func TestConcurrentReservationsNeverOverdraw(t *testing.T) {
	t.Parallel()
	client := createResearcher(t)
	const attemptCount, amount = 40, 3
	var refusalCount atomic.Int32

	var group errgroup.Group
	for range attemptCount {
		group.Go(func() error {
			err := reservePoints(client, uuid.New(), amount)
			if errors.Is(err, points.ErrInsufficientPoints) {
				refusalCount.Add(1)
				return nil
			}
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.EqualValues(t, attemptCount-points.SignupCredit/amount, refusalCount.Load())
	assert.Equal(t, points.SignupCredit%amount, client.GetBalance(t))
}

func TestChargeIsLimitedToBalance(t *testing.T) {
	t.Parallel()
	client := createResearcher(t)

	require.ErrorIs(t, chargePoints(client, points.SignupCredit+1), points.ErrInsufficientPoints)
	require.NoError(t, chargePoints(client, points.SignupCredit))

	assert.Zero(t, client.GetBalance(t))
}

func TestChargeOfZeroWritesNoEntry(t *testing.T) {
	t.Parallel()
	client := createResearcher(t)

	require.NoError(t, chargePoints(client, 0))

	assert.Len(t, apitest.Get[api.PointsPage](t, client, "/points").Items, 1)
}
