package orders_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func TestVectorsReferenceListedHostsAndEnzymes(t *testing.T) {
	t.Parallel()
	options := apitest.Get[api.OrderOptions](t, apitest.NewServer(t).CreateResearcher(t), "/orders/options")
	var hostIDs, enzymeNames []string
	for _, host := range options.Hosts {
		hostIDs = append(hostIDs, host.ID)
	}
	for _, enzyme := range options.Enzymes {
		enzymeNames = append(enzymeNames, enzyme.Name)
	}

	require.NotEmpty(t, options.Vectors)
	for _, vector := range options.Vectors {
		assert.Subset(t, hostIDs, vector.CompatibleHosts, vector.ID)
		for _, site := range vector.Sites {
			assert.Contains(t, enzymeNames, site.Enzyme, vector.ID)
		}
	}
}
